import { expect, it } from 'vitest';
import { formatAliasList, parseAliasList } from './aliasList';

it('splits typed aliases at commas and line breaks', () => {
  expect(parseAliasList(' 도담맘,, 민지/중동\n902호 ')).toEqual(['도담맘', '민지/중동', '902호']);
});

it('restores aliases that contain a comma or a quotation mark', () => {
  expect(parseAliasList(formatAliasList(['a', 'Kim, 중동', '"Mom"']))).toEqual(['a', 'Kim, 중동', '"Mom"']);
});
