import type { Menu, Restaurant } from '@wantaem/domain';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipRow, EmptyState, Text } from '../../components';
import { useCategoryName } from '../../components/catalog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';
import { DishRow } from './DishRow';
import { MenuHeader } from './MenuHeader';
import { createMenuRows, type MenuRow } from './menuRows';
import { MenuTopBar, SectionBar, useMenuTopBarHeight } from './MenuTopBar';
import { useMenuScroll } from './useMenuScroll';

// Known heights let the list jump to a section without first loading the images before it.
export const DISH_HEIGHT = 120;
const HEADING_HEIGHT = 48;

interface MenuListProps {
  menu: Menu;
  matchingDish: Restaurant['matchingDish'];
  bottomPadding: number;
  onRefresh: () => Promise<unknown>;
  onItemPress: (itemId: string) => void;
}

export function MenuList({
  menu,
  matchingDish,
  bottomPadding,
  onRefresh,
  onItemPress,
}: MenuListProps): ReactElement {
  const { t } = useTranslation();
  const getCategoryName = useCategoryName();
  const refreshControl = useRefreshControl(onRefresh);
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const listRef = useRef<FlatList<MenuRow>>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const rows = useMemo(() => createMenuRows(menu.items, matchingDish), [menu.items, matchingDish]);

  function getSectionName({ item, isSearchMatch }: MenuRow) {
    if (isSearchMatch) return t('food.searchSection');
    return item.category ? getCategoryName(item.category) : t('food.defaultSection');
  }
  const sections = rows.flatMap((row, index) =>
    row.sectionStart === index ? { value: index, label: getSectionName(row) } : [],
  );
  const hasSectionBar = sections.length > 1;
  const topBarHeight = useMenuTopBarHeight(hasSectionBar);
  function getRowOffset(index: number) {
    const headingCount = sections.filter((section) => section.value < index).length;
    return headerHeight + (index * DISH_HEIGHT + headingCount * HEADING_HEIGHT) * textScale;
  }
  const { isCollapsed, activeSection, scrollToSection, trackScroll } = useMenuScroll(
    listRef,
    rows,
    (index) => getRowOffset(index) - topBarHeight,
  );
  const sectionChips = (
    <ChipRow
      label={t('catalog.category')}
      options={sections}
      value={activeSection}
      onChange={scrollToSection}
    />
  );

  return (
    <>
      <MenuTopBar title={menu.restaurant.name} isCollapsed={isCollapsed}>
        {hasSectionBar && <SectionBar>{sectionChips}</SectionBar>}
      </MenuTopBar>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.item.id}
        getItemLayout={(_, index) => ({
          index,
          offset: getRowOffset(index),
          length: getRowOffset(index + 1) - getRowOffset(index),
        })}
        initialNumToRender={6}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        ListHeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            <MenuHeader restaurant={menu.restaurant} />
            {hasSectionBar && <SectionBar>{!isCollapsed && sectionChips}</SectionBar>}
          </View>
        }
        ListEmptyComponent={<EmptyState illustration="food" title={t('food.emptyMenu')} />}
        renderItem={({ item: row, index }) => (
          <View style={styles.row}>
            {row.sectionStart === index && (
              <View style={[styles.heading, { height: HEADING_HEIGHT * textScale }]}>
                <Text role="heading" variant="title" numberOfLines={1}>
                  {getSectionName(row)}
                </Text>
              </View>
            )}
            <DishRow
              item={row.item}
              height={DISH_HEIGHT * textScale - spacing.sm}
              onPress={onItemPress}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { justifyContent: 'center' },
});
