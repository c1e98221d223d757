import { MAX_ADS_AT_ONCE } from '@swapshelf/contracts/ads';
import type { ShelfItem } from '@swapshelf/contracts/shelf';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Library from 'lucide-react-native/icons/library';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadShelf, useAddToShelf, useShelf } from '../../api/shelf';
import { listSeveral } from '../../components/ad-drafts/open-wizard';
import { useGamePicker } from '../../components/use-game-picker';
import { go } from '../../navigation/go';
import { saveFile } from '../../platform/files';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { useDebounced } from '../../ui/use-debounced';
import { ShelfItemSheet } from './ShelfItemSheet';
import { SelectableItemRow, ShelfItemRow, toAdSeed } from './ShelfItemRow';

/** A shelf that fits on the screen needs no search. */
const SEARCH_FROM = 8;

export function ShelfScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shelf = useShelf(useDebounced(search.trim()));
  const total = shelf.data?.pages[0]?.total ?? 0;
  const [opened, setOpened] = useState<ShelfItem>();
  const [selection, setSelection] = useState<ShelfItem[]>();

  function toggle(item: ShelfItem) {
    const others = selection?.filter(({ id }) => id !== item.id) ?? [];
    const isNew = others.length === selection?.length;
    setSelection(isNew ? [...others, item].slice(0, MAX_ADS_AT_ONCE) : others);
  }

  const header = total > 0 && (
    <>
      <Text variant="small" color="muted">
        {selection
          ? t('shelf.selectHint', { limit: MAX_ADS_AT_ONCE })
          : t('shelf.count', { count: total })}
      </Text>
      {!selection && <Tools onSelect={() => setSelection([])} />}
      {(total >= SEARCH_FROM || search !== '') && (
        <TextField
          hideLabel
          label={t('shelf.search')}
          placeholder={t('shelf.search')}
          icon={Search}
          value={search}
          onChangeText={setSearch}
          maxLength={100}
          autoCorrect={false}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('shelf.title')}
      scroll={false}
      footer={
        selection ? (
          <ListSelection items={selection} onDone={() => setSelection(undefined)} />
        ) : (
          <AddGame />
        )
      }
    >
      <PagedList
        query={shelf}
        keyOf={(item) => item.id}
        header={header}
        renderItem={(item) =>
          selection ? (
            <SelectableItemRow
              item={item}
              isSelected={selection.some(({ id }) => id === item.id)}
              onPress={() => toggle(item)}
            />
          ) : (
            <ShelfItemRow item={item} onPress={() => setOpened(item)} />
          )
        }
        empty={<Empty isSearch={total > 0} />}
      />
      {opened && <ShelfItemSheet item={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

function Empty({ isSearch }: { isSearch: boolean }) {
  const { t } = useTranslation();
  const kind = isSearch ? 'noMatch' : 'empty';
  const label = t('shelf.import.title');
  return (
    <EmptyState
      icon={Library}
      title={t(`shelf.${kind}.title`)}
      message={t(`shelf.${kind}.message`)}
      action={
        isSearch
          ? undefined
          : { label, variant: 'secondary', icon: Upload, onPress: () => go('ShelfImport') }
      }
    />
  );
}

function Tools({ onSelect }: { onSelect: () => void }) {
  const { t } = useTranslation();
  const save = useMutation({
    mutationFn: async () =>
      saveFile({ name: 'shelf.csv', mimeType: 'text/csv', bytes: await downloadShelf() }),
  });
  return (
    <Row wrap>
      <Chip icon={ListChecks} label={t('shelf.select')} onPress={onSelect} />
      <Chip icon={Upload} label={t('shelf.importShort')} onPress={() => go('ShelfImport')} />
      <Chip
        icon={Download}
        label={t('shelf.export')}
        disabled={save.isPending}
        onPress={() => save.mutate()}
      />
    </Row>
  );
}

function AddGame() {
  const { t } = useTranslation();
  const pickGame = useGamePicker();
  const add = useAddToShelf();

  async function pickAndAdd() {
    const picked = await pickGame({});
    if (!picked?.platformId) return;
    const onSuccess = () => toast(t('shelf.added', { title: picked.game.title }));
    add.mutate({ gameId: picked.game.id, platformId: picked.platformId }, { onSuccess });
  }

  return (
    <Button
      icon={Plus}
      label={t('shelf.add')}
      loading={add.isPending}
      onPress={() => void pickAndAdd()}
    />
  );
}

function ListSelection({ items, onDone }: { items: ShelfItem[]; onDone: () => void }) {
  const { t } = useTranslation();
  function list() {
    onDone();
    void listSeveral(items.map(toAdSeed));
  }
  return (
    <Row wrap>
      <Button variant="secondary" label={t('ui.cancel')} onPress={onDone} />
      <Button
        grow
        label={t('shelf.listSelected', { count: items.length })}
        disabled={items.length === 0}
        onPress={list}
      />
    </Row>
  );
}
