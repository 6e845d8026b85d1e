import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/locales';

interface Props<Row> {
  rows: Row[];
  atFirst?: number;
  children: (shown: Row[]) => ReactNode;
}

/** The first rows of a long list, with a button for the rest. One row is not worth hiding. */
export function Folded<Row>({ rows, atFirst = 5, children }: Props<Row>) {
  const { t } = useTranslation('listing');
  const [open, setOpen] = useState(false);
  if (rows.length <= atFirst + 1) return children(rows);
  return (
    <>
      {children(open ? rows : rows.slice(0, atFirst))}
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
