import type { ReactNode } from 'react';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

type BottomSheetProps = { title: string; onClose: () => void; children: ReactNode };

export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  return (
    <Overlay placement="bottom" onClose={onClose}>
      <Row>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <IconButton icon="x" label="Close" variant="soft" onPress={onClose} />
      </Row>
      {children}
    </Overlay>
  );
}
