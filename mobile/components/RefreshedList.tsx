import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { RefreshNotice } from './RefreshNotice';
import { Loadable, ShiftGuard } from './ui';
import { useRefreshOnFocus } from './useRefreshOnFocus';

interface Props<Row> {
  request: UseQueryResult<unknown>;
  rows: readonly Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  skeleton: ReactElement;
  empty: ReactElement;
}

/** A short list from the server, refreshed by a pull and on each return to its screen. */
export function RefreshedList<Row>({
  request,
  rows,
  keyOf,
  renderRow,
  skeleton,
  empty,
}: Props<Row>) {
  const [pulled, setPulled] = useState(false);
  useRefreshOnFocus(request.refetch);

  const refresh = () => {
    setPulled(true);
    void request.refetch().finally(() => setPulled(false));
  };
  return (
    <>
      <RefreshNotice
        request={request}
        onRetry={() => void request.refetch()}
        style={styles.notice}
      />
      <ShiftGuard keys={rows.map(keyOf)} style={styles.list}>
        <FlatList
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          refreshing={pulled}
          onRefresh={refresh}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <View>
              <Loadable request={request} skeleton={skeleton}>
                {() => empty}
              </Loadable>
            </View>
          }
        />
      </ShiftGuard>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: { marginHorizontal: space.md, marginBottom: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm, paddingBottom: space.xl },
});
