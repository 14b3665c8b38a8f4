import type { UseQueryResult } from '@tanstack/react-query';
import { useBooksQuery } from '../../../contexts';
import { figuresOfYear, loadTaxPosition } from '../../../services/books/taxes';
import type { YearFigures } from '../../../types/yearFigures';

export const useYearFigures = (yearId: string): UseQueryResult<YearFigures> =>
  useBooksQuery([yearId], async (books) => figuresOfYear(await loadTaxPosition(books), yearId));
