import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';

const SHOWN_AT_FIRST = 5;

interface Props<Row> {
  rows: Row[];
  children: (shown: Row[]) => ReactNode;
}

/** The first rows of a long list, with a button for the rest. One row is not worth hiding. */
export function Folded<Row>({ rows, children }: Props<Row>) {
  const { t } = useTranslation('listing');
  const [open, setOpen] = useState(false);
  if (rows.length <= SHOWN_AT_FIRST + 1) return children(rows);
  return (
    <>
      {children(open ? rows : rows.slice(0, SHOWN_AT_FIRST))}
      <Button
        small
        variant="ghost"
        title={open ? t('showFewer') : t('showAll', { total: rows.length })}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
    </>
  );
}
