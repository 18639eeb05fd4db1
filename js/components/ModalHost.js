import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const SetModalCountContext = createContext();

/** Hides `children` from TalkBack while a modal is open. Paper's `accessibilityViewIsModal` covers only iOS. */
export function ModalHost({children}) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <View
        collapsable={false}
        importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.host}>
        {children}
      </View>
    </SetModalCountContext>
  );
}

/** Counts the calling component as an open modal while it is mounted. */
export function useModalRegistration() {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({
  host: {flex: 1},
});
