import { useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent } from 'react-native';
import type { MenuRow } from './menuRows';

/** Absorbs the rounding of scroll offsets to device pixels. */
const TOLERANCE = 2;
/** A section is active once its heading is this close to the top bar. */
const ACTIVATION_DISTANCE = 80;

interface MenuScroll {
  /** Whether the restaurant's header has scrolled under the top bar. */
  isCollapsed: boolean;
  /** The `sectionStart` of the row below the top bar. */
  activeSection: number;
  scrollToSection: (sectionStart: number) => void;
  trackScroll: (event: NativeScrollEvent) => void;
}

/** `getScrollOffset` returns the offset at which a row is directly below the top bar. */
export function useMenuScroll(
  listRef: RefObject<FlatList<MenuRow> | null>,
  rows: readonly MenuRow[],
  getScrollOffset: (index: number) => number,
): MenuScroll {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [activeSection, setActiveSection] = useState(0);
  const requestedSectionRef = useRef(0);
  return {
    isCollapsed,
    activeSection,
    scrollToSection: (sectionStart) => {
      requestedSectionRef.current = sectionStart;
      setActiveSection(sectionStart);
      listRef.current?.scrollToOffset({ offset: getScrollOffset(sectionStart) });
    },
    trackScroll: ({ contentOffset, contentSize, layoutMeasurement }) => {
      const y = contentOffset.y + TOLERANCE;
      const topSection = rows
        .filter((_, index) => getScrollOffset(index) <= y + ACTIVATION_DISTANCE)
        .at(-1)?.sectionStart;
      // The last sections may be too short to reach the top.
      const isAtEnd = y + layoutMeasurement.height >= contentSize.height;
      setIsCollapsed(getScrollOffset(0) <= y);
      setActiveSection(Math.max(topSection ?? 0, isAtEnd ? requestedSectionRef.current : 0));
    },
  };
}
