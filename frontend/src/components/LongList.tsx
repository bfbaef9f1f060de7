import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Divider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "@/hooks/useIsWide";
import type { LiveList } from "@/hooks/useLiveQuery";
import { usePullControl } from "@/hooks/useRefresh";
import { keyboardOrder, keyboardScrolling } from "@/platform/keyboard";
import { inBrowser, stickToTop } from "@/platform/window";
import { useIsReachable } from "@/store/connection";
import { paletteStyles, usePalette } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";
import { ActionButton } from "./ActionButton";
import { Awaiting, type Outline } from "./Awaiting";
import { BigNote, type BigNoteProps } from "./BigNote";
import { TableHead, TableLine, type ColumnSpec } from "./TableParts";
import { Words } from "./Words";

export interface EntryProps<Item> {
  item: Item;
  onPress(): void;
}

interface LongListProps<Item> {
  list: LiveList<Item>;
  /** A card for each item, rows that share one card, or bare rows for inside a sheet. */
  look: "cards" | "rows" | "bare";
  Entry(props: EntryProps<Item>): ReactNode;
  /** Given where there is room for a table, which then takes the place of `Entry`. */
  columns?: ColumnSpec<Item>[] | false;
  idOf(item: NoInfer<Item>): string;
  openId?: string;
  onOpen?(item: NoInfer<Item>): void;
  header?: ReactNode;
  whenEmpty: BigNoteProps;
  isSearch?: boolean;
  /** Keeps to a column in the middle of a wide screen. */
  narrow?: boolean;
}

export const byId = ({ id }: { id: string }): string => id;

const OUTLINES: Record<"cards" | "rows" | "bare", Outline> = {
  cards: ["card", "card", "card", "card"],
  rows: ["rows"],
  bare: ["rows"],
};
// Rows that arrive at the top should show, and not be scrolled past.
const STAY_AT_TOP = { disabled: true };

function ListEnd({ list }: { list: LiveList<unknown> }): ReactNode {
  const { primary } = usePalette();
  const isReachable = useIsReachable();
  if (!list.hasMore) return null;
  if (!isReachable) return <Words ink="quiet">The rest will load when you are back online.</Words>;
  return list.isLoadingMore ? (
    <ActivityIndicator aria-label="Loading more" color={primary} />
  ) : (
    <ActionButton look="link" label="Load more" onPress={list.loadMore} />
  );
}

/** A list of any length from the server, in all its states. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  // `list` must not be deferred: FlashList changes its layouts while rendering, and throws if that render waits.
  const { list, Entry, columns, idOf, openId, onOpen, header, whenEmpty, isSearch, narrow } = props;
  const look = columns ? "rows" : props.look;
  const styles = useStyles();
  const isWide = useIsWide();
  const lastIndex = look === "rows" ? list.items.length - 1 : undefined;

  const scroller = useRef<FlashListRef<Item>>(null);
  useEffect(
    () => void scroller.current?.scrollToOffset({ offset: 0, animated: false }),
    [list.identity]
  );

  const renderItem: ListRenderItem<Item> = useCallback(
    ({ item, index }) => (
      <View
        {...keyboardOrder.row(index)}
        style={[
          styles[look],
          look === "rows" && !columns && [styles.padded, index === 0 && styles.first],
          look === "cards" && idOf(item) === openId && styles.openCard,
          index === lastIndex && styles.last,
        ]}
      >
        {look !== "cards" && (index > 0 || columns) && <Divider bold />}
        {columns ? (
          <TableLine
            columns={columns}
            item={item}
            selected={idOf(item) === openId}
            onPress={() => onOpen?.(item)}
          />
        ) : (
          <Entry item={item} onPress={() => onOpen?.(item)} />
        )}
      </View>
    ),
    [styles, look, columns, lastIndex, Entry, idOf, openId, onOpen]
  );

  return (
    <View {...keyboardOrder.list} style={[styles.list, narrow && styles.narrow]}>
      <FlashList
        {...keyboardScrolling}
        ref={scroller}
        data={list.items}
        renderItem={renderItem}
        keyExtractor={idOf}
        onEndReached={list.loadMore}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={STAY_AT_TOP}
        refreshControl={usePullControl()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={inBrowser ? "none" : "on-drag"}
        contentContainerStyle={{
          paddingTop: space.xs,
          paddingHorizontal: isWide && look !== "bare" ? space.xl : space.lg,
          paddingBottom: useSafeAreaInsets().bottom,
        }}
        ListHeaderComponentStyle={columns && !header ? stickToTop : undefined}
        ListHeaderComponent={
          <>
            {header && <View style={styles.header}>{header}</View>}
            {columns && list.items.length > 0 && (
              <View style={[styles.rows, styles.first]}>
                <TableHead columns={columns} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          list.data ? (
            <BigNote {...whenEmpty} />
          ) : (
            <Awaiting live={list} outline={OUTLINES[look]} isSearch={isSearch} />
          )
        }
        ListFooterComponent={
          <View style={styles.end}>
            <ListEnd list={list} />
          </View>
        }
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  list: { flex: 1 },
  narrow: { width: "100%", maxWidth: measure.reading, alignSelf: "center" },
  header: { gap: space.md, paddingTop: space.sm, paddingBottom: space.md },
  cards: { marginBottom: space.md, borderRadius: corner.card },
  openCard: { boxShadow: `0 0 0 2px ${palette.primary}` },
  bare: {},
  rows: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  padded: { paddingHorizontal: space.lg },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    overflow: "hidden",
  },
  end: { minHeight: measure.header, alignItems: "center", justifyContent: "center" },
}));
