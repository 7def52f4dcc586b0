import { useEffect } from 'react';
import { showErrorToast } from '../../errors/toasts';
import { watchUserId } from '../../services/auth/authentication';
import { watchConnection } from '../../services/device/watchConnection';
import { removeOtherUsersValues } from '../../services/storage/deviceStorage';
import { connectionChanged } from '../../store/connectionSlice';
import { selectUserId, userIdChanged } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useServices } from '../common/useServices';

/** Follows sign-in and the connection for the life of the app, and returns the signed-in user's id. */
export function useSessionSync(): string | null {
  const { firebase, shareSheet } = useServices();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);

  useEffect(() => watchUserId(firebase, (id) => dispatch(userIdChanged(id))), [firebase, dispatch]);
  useEffect(
    () => watchConnection((isConnected) => dispatch(connectionChanged(isConnected))),
    [dispatch],
  );
  useEffect(() => {
    removeOtherUsersValues(userId).catch(showErrorToast);
  }, [userId]);
  useEffect(() => {
    if (userId === null) shareSheet.removeSharedJson();
  }, [shareSheet, userId]);

  return userId;
}
