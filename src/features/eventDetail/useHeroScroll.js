import { useRef, useState } from 'react';
import { useScreenInsets } from '../../components/ui/screenInsets';

const TOP_BAR_HEIGHT = 68;

/** Tracks whether the hero has scrolled out from beneath the top bar. */
export function useHeroScroll() {
  const { top } = useScreenInsets();
  const heroHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);
  const [isPastHero, setIsPastHero] = useState(false);

  function updateIsPastHero() {
    setIsPastHero(scrollOffsetRef.current + top + TOP_BAR_HEIGHT > heroHeightRef.current);
  }

  function handleHeroLayout({ nativeEvent: { layout } }) {
    heroHeightRef.current = layout.height;
    if (scrollOffsetRef.current > 0) updateIsPastHero();
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    scrollOffsetRef.current = contentOffset.y;
    updateIsPastHero();
  }

  return { isPastHero, handleHeroLayout, handleScroll };
}
