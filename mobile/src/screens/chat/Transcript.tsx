import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import type { Bubble } from '../../types/chat';
import { MessageBubble } from './MessageBubble';

interface Props {
  bubbles: Bubble[];
  correspondent: string;
  /** Stands above the first message. */
  children: ReactNode;
}

/** Keeps its end in view when a message arrives or the keyboard opens. */
export function Transcript({ bubbles, correspondent, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const showEnd = (): void => {
    if (bubbles.length > 0) scroller.current?.scrollToEnd({ animated: false });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
      <View role="list" aria-live="polite" style={styles.bubbles}>
        {bubbles.map((bubble) => (
          <MessageBubble key={bubble.clientId} bubble={bubble} correspondent={correspondent} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.cards, paddingHorizontal: SPACE.inCard, paddingBottom: 4 },
  bubbles: { marginTop: 'auto', gap: 8 },
});
