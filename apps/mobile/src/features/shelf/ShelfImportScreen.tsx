import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, goInstead, navigationRef } from '../../navigation/go';
import { confirm } from '../../ui/confirm';
import type { ReviewRow } from './import-decisions';
import { ImportReview } from './ImportReview';
import { ImportSource } from './ImportSource';

function returnToShelf() {
  const cameFromShelf = navigationRef.getRootState()?.routes.at(-2)?.name === 'Shelf';
  if (cameFromShelf) goBack();
  else goInstead('Shelf');
}

export function ShelfImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [rows, setRows] = useState<ReviewRow[]>();
  const [isAdded, setAdded] = useState(false);

  async function discard(then: () => void) {
    const isSure = await confirm({
      title: t('shelf.import.discard.title'),
      message: t('shelf.import.discard.message'),
      confirmLabel: t('shelf.import.discard.confirm'),
      danger: true,
    });
    if (isSure) then();
  }

  usePreventRemove(!isAdded && (rows !== undefined || text.trim() !== ''), ({ data }) => {
    void discard(() => navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isAdded) returnToShelf();
  }, [isAdded]);

  return rows ? (
    <ImportReview
      rows={rows}
      onChange={(changed) =>
        setRows((all) => all?.map((row) => (row.index === changed.index ? changed : row)))
      }
      onBack={() => void discard(() => setRows(undefined))}
      onAdded={() => setAdded(true)}
    />
  ) : (
    <ImportSource
      text={text}
      onChangeText={setText}
      onRead={(read) => setRows(read.map((row, index) => ({ ...row, index })))}
    />
  );
}
