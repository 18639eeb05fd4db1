import {createContext, useContext, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const SetModalCountContext = createContext();

/** Hosts sheets, dialogs and menus. While one is open it hides `children` from TalkBack, which Paper does not. */
export function ModalHost({children}) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={modalCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.host}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Counts the calling component as an open modal while it is mounted, and ends typing in the screen behind it. */
export function useModalRegistration() {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [setModalCount]);
}

const styles = StyleSheet.create({
  host: {flex: 1},
});
