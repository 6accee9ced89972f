import { Hexagon } from '@/components/ui/Hexagon';
import { Picture } from '@/components/ui/Picture';
import type { PictureName } from '@/constants/pictures';
import { colors, type Tone } from '@/constants/tokens';
import type { Rank } from '@/domain/ranks';

export type EmblemDesign = { picture: PictureName; tone: Tone };

export const RANK_EMBLEMS: Record<Rank['name'], EmblemDesign> = {
  Egg: { picture: 'egg', tone: 'primary' },
  Larva: { picture: 'caterpillar', tone: 'correct' },
  Pupa: { picture: 'leaves', tone: 'streak' },
  Worker: { picture: 'honeybee', tone: 'honey' },
  Forager: { picture: 'sunflower', tone: 'correct' },
  Guard: { picture: 'shield', tone: 'miss' },
  'Queen Bee': { picture: 'crown', tone: 'honey' },
};

export function Emblem({ picture, tone, width }: EmblemDesign & { width: number }) {
  return (
    <Hexagon width={width} color={colors[tone].solid} edgeColor={colors[tone].edge}>
      <Hexagon width={width * 0.82} color={colors[tone].soft}>
        <Picture name={picture} size={width * 0.6} />
      </Hexagon>
    </Hexagon>
  );
}
