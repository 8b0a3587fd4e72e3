import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/hooks/account/use-current-user';

/** Keeps its previous children, and so their state, for as long as `isFrozen` holds. */
const FreezableContent = memo(
  function FreezableContent({ children }: { children: ReactNode; isFrozen: boolean }) {
    return children;
  },
  (_previous, next) => next.isFrozen,
);

interface EditorSessionGateProps {
  /** Null while there is nothing to edit. */
  content: ReactNode;
  /** Shown while `content` is null. */
  fallback: ReactNode;
}

/**
 * Keeps an open form mounted but hidden while its content is unavailable, as after a 401, so that
 * what was typed is there when the same user has signed in again. Another user gets a new form.
 */
export function EditorSessionGate({ content, fallback }: EditorSessionGateProps) {
  const userId = useCurrentUser()?.id;
  const [lastUserId, setLastUserId] = useState(userId);
  if (userId !== undefined && userId !== lastUserId) setLastUserId(userId);

  const isUnavailable = content === null;
  return (
    <>
      <View key={lastUserId} style={isUnavailable ? styles.hidden : styles.visible}>
        <FreezableContent isFrozen={isUnavailable}>{content}</FreezableContent>
      </View>
      {isUnavailable && fallback}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
