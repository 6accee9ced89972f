import { parseWordList } from './index';
import pasteCases from '../../test/fixtures/paste.json';

describe('parseWordList', () => {
  it.each(pasteCases)('reads $description', (pasteCase) => {
    const { rows } = parseWordList(pasteCase.text);

    expect({
      words: rows.filter((row) => !row.error).map((row) => row.text),
      flagged: rows.filter((row) => row.error).map((row) => row.text),
      definitions: Object.fromEntries(rows.map((row) => [row.text, row.definition])),
    }).toEqual({
      words: pasteCase.expectedWords,
      flagged: pasteCase.expectedFlagged ?? [],
      definitions: pasteCase.expectedDefinitions ?? {},
    });
  });
});
