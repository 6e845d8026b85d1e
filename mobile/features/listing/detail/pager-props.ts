import type { ReactElement } from 'react';

export interface PagerProps {
  page: number;
  onPageChange: (page: number) => void;
  children: ReactElement[];
}
