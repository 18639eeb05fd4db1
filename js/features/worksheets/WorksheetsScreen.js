import {useDeferredValue, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {CollectionBanner} from '../../components/CollectionBanner';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useScrollBodyProps} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {Spinner} from '../../components/Spinner';
import {WorksheetLabelDialog} from '../../components/WorksheetLabelDialog';
import {useCollectionState, useStorage} from '../../storage/StorageProvider';
import {SPACING} from '../../theme/metrics';
import {strings} from './strings';
import {useWorksheetActions} from './useWorksheetActions';
import {WorksheetMenu} from './WorksheetMenu';
import {WorksheetRow} from './WorksheetRow';
import {describeSectionRow, sortNewestFirst} from './worksheetRows';

export function WorksheetsScreen({navigation}) {
  const {worksheets} = useStorage();
  const {status, records} = useCollectionState(worksheets);
  const sortedWorksheets = useMemo(() => sortNewestFirst(records), [records]);
  const {actions, overlay} = useWorksheetActions(navigation);
  const {menuWorksheet, renamedWorksheet} = overlay;
  // Gesture handlers cost more than the rest of a row, so they are attached after the first frame.
  const isSwipeable = useDeferredValue(true, false);
  const emptyViews = {
    loading: <Spinner />,
    ready: <EmptyState icon="bookmark-outline" {...strings.empty} onAction={navigation.popToTop} />,
  };

  function renderRow({item: worksheet, index}) {
    const {heading, isLast} = describeSectionRow(sortedWorksheets, index);
    return (
      <>
        {heading && <SectionTitle style={styles.heading}>{heading}</SectionTitle>}
        <WorksheetRow
          worksheet={worksheet}
          isFirst={Boolean(heading)}
          isLast={isLast}
          isSwipeable={isSwipeable}
          actions={actions}
        />
      </>
    );
  }

  return (
    <Screen header={<Header title={strings.title} onBack={navigation.goBack} />}>
      <FlatList
        data={sortedWorksheets}
        renderItem={renderRow}
        windowSize={7}
        ListHeaderComponent={<CollectionBanner collection={worksheets} />}
        ListEmptyComponent={emptyViews[status]}
        {...useScrollBodyProps({style: styles.list})}
      />
      {menuWorksheet && <WorksheetMenu worksheet={menuWorksheet} actions={actions} />}
      {renamedWorksheet && (
        <WorksheetLabelDialog
          title={strings.renameWorksheet}
          initialLabel={renamedWorksheet.label}
          actions={[
            {title: strings.saveLabel, saveLabel: label => worksheets.updateRecord(renamedWorksheet.id, {label})},
          ]}
          onDismiss={actions.closeOverlay}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: 0},
  heading: {marginTop: SPACING.md, marginBottom: SPACING.sm},
});
