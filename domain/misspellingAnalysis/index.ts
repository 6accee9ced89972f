export type { Edit } from './alignment';
export { analyzeMisspelling } from './analyzeMisspelling';
export { describeEdits } from './describeEdits';
export { markDifferences } from './markDifferences';
export { PATTERN_DESCRIPTIONS, type PatternId } from './patterns';
