import { Fragment, type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import type { Bubble, Resender } from '../../types/chat';
import { MessageBubble } from './MessageBubble';
import { UnsentMessage } from './UnsentMessage';

interface Props {
  bubbles: Bubble[];
  correspondent: string;
  resender: Resender | null;
  /** Stands above the first message. */
  children: ReactNode;
}

const NEAR_THE_END = 40;

/** Keeps its end in view when a message arrives or the keyboard opens, unless the reader has scrolled back. */
export function Transcript({ bubbles, correspondent, resender, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const reading = useRef({ isFollowing: true, offset: 0 });
  const last = bubbles.at(-1);
  const lastSent = last?.isMine ? last.clientId : undefined;

  useLayoutEffect(() => {
    if (lastSent) reading.current.isFollowing = true;
  }, [lastSent]);

  function showEnd(): void {
    if (last && reading.current.isFollowing) scroller.current?.scrollToEnd({ animated: false });
  }

  function notePosition({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { isFollowing, offset } = reading.current;
    const isAtEnd = y + layoutMeasurement.height > contentSize.height - NEAR_THE_END;
    reading.current = { isFollowing: isAtEnd || (isFollowing && y >= offset), offset: y };
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onScroll={({ nativeEvent }) => notePosition(nativeEvent)}
      scrollEventThrottle={50}
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      <View role="list" aria-live="polite" style={styles.bubbles}>
        {bubbles.map((bubble) => (
          <Fragment key={bubble.clientId}>
            <MessageBubble bubble={bubble} correspondent={correspondent} />
            {bubble.refusal && (
              <UnsentMessage text={bubble.text} refusal={bubble.refusal} resender={resender} />
            )}
          </Fragment>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.cards, paddingHorizontal: SPACE.inCard, paddingBottom: 4 },
  bubbles: { marginTop: 'auto', gap: 8 },
});
