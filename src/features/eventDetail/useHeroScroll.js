import { useRef, useState } from 'react';
import { useScreenInsets } from '../../components/ui/screenInsets';

const TOP_BAR_HEIGHT = 54;

/** Tracks whether the hero has scrolled out from beneath the top bar. */
export function useHeroScroll() {
  const { top } = useScreenInsets();
  const heroHeightRef = useRef(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);

  function handleHeroLayout({ nativeEvent: { layout } }) {
    heroHeightRef.current = layout.height;
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsPastHero(contentOffset.y + top + TOP_BAR_HEIGHT > heroHeightRef.current);
  }

  return { isPastHero, handleHeroLayout, handleScroll };
}
