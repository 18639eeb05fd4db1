import {useState} from 'react';
import {useEntitlement} from '../../billing/EntitlementProvider';
import {ListCard} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListRow} from '../../components/ListRow';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useStorage} from '../../storage/StorageProvider';
import {strings} from './strings';

function DeleteDataDialog({onDismiss}) {
  const {deleteAllData} = useStorage();
  const {entitlement} = useEntitlement();
  const {runAction, hasFailed} = useAsyncAction();
  return (
    <ConfirmDialog
      {...strings.deleteDialog}
      confirmVariant="destructive"
      error={hasFailed && strings.deleteFailed}
      onConfirm={() => runAction(() => deleteAllData(entitlement))}
      onDismiss={onDismiss}
    />
  );
}

export function DeleteDataCard() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={strings.deleteAll}
          titleWeight="semibold"
          titleColor="error"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && <DeleteDataDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
