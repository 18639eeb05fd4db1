import {BottomSheet} from '../../components/BottomSheet';
import {ListCard} from '../../components/Card';
import {HeaderTitles} from '../../components/HeaderTitles';
import {ListRow} from '../../components/ListRow';
import {useContent} from '../../content/ContentProvider';
import {strings} from './strings';
import {describeWorksheet} from './worksheetRows';

export function WorksheetMenu({worksheet, actions}) {
  const {title, subtitle} = describeWorksheet(worksheet, useContent().systemsById.get(worksheet.systemId));
  return (
    <BottomSheet
      label={strings.actionsFor(title)}
      header={<HeaderTitles title={title} subtitle={subtitle} />}
      onDismiss={actions.closeOverlay}>
      <ListCard>
        <ListRow title={strings.rename} icon="pencil-outline" onPress={() => actions.startRename(worksheet)} />
        <ListRow
          title={strings.delete}
          titleColor="error"
          icon="trash-can-outline"
          onPress={() => actions.deleteWorksheet(worksheet)}
        />
      </ListCard>
    </BottomSheet>
  );
}
