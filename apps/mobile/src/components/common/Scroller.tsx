import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme';

const Reveal = createContext<((part: View) => void) | null>(null);

/** The scrolling body of a screen or sheet, which can bring a refused field into view. */
export function Scroller({
  ref,
  contentContainerStyle,
  children,
  ...scrolling
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const content = useRef<View>(null);
  useImperativeHandle(ref, () => scroll.current as ScrollView);

  function reveal(part: View) {
    if (!content.current) return;
    part.measureLayout(content.current, (_left, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - space.xxl), animated }),
    );
  }

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...scrolling}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}

/** A form focuses its first refused field. One that takes no typing scrolls into view instead. */
export function Revealable({
  ref,
  children,
}: {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}) {
  const reveal = useContext(Reveal);
  const part = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => part.current && reveal?.(part.current) }));
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
