import compact from 'lodash/compact';
import { memo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/format';

import { draftActions, type DraftDispatch } from './listDraft';

const LINES_PER_PAGE = 30;

type PasteReportProps = {
  skippedLines: string[];
  duplicateCount: number;
  dispatchDraft: DraftDispatch;
};

export const PasteReport = memo(function PasteReport({
  skippedLines,
  duplicateCount,
  dispatchDraft,
}: PasteReportProps) {
  const [visibleLineCount, setVisibleLineCount] = useState(0);
  const isExpanded = visibleLineCount > 0;
  const findings = compact([
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} removed.`,
    skippedLines.length > 0 && `${formatCount(skippedLines.length, 'line')} skipped.`,
  ]);
  if (findings.length === 0) return null;

  const toggleLabel = isExpanded ? 'Hide' : 'Show';
  return (
    <Notice
      tone="primary"
      icon="info"
      message={findings.join(' ')}
      trailing={
        skippedLines.length > 0 && (
          <Button
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} skipped lines`}
            variant="link"
            isSmall
            onPress={() => setVisibleLineCount(isExpanded ? 0 : LINES_PER_PAGE)}
          />
        )
      }
    >
      {skippedLines.slice(0, visibleLineCount).map((line, lineIndex) => (
        <Row key={lineIndex}>
          <Column isFlexible>
            <Text variant="caption" numberOfLines={3}>
              {line}
            </Text>
          </Column>
          <Button
            label="Add"
            accessibilityLabel={`Add ${line}`}
            icon="plus"
            isSmall
            onPress={() => dispatchDraft(draftActions.lineRestored(lineIndex))}
          />
        </Row>
      ))}
      {isExpanded && visibleLineCount < skippedLines.length && (
        <Button
          label="Show more"
          variant="link"
          isSmall
          onPress={() => setVisibleLineCount(visibleLineCount + LINES_PER_PAGE)}
        />
      )}
    </Notice>
  );
});
