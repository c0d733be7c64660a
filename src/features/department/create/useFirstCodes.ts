import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useUser } from '../../../shared/hooks/account/useUser';

/** Kept outside React, because the navigator starts afresh once the department exists. */
let founderId: string | null = null;

/** Call before sending: the socket may tell of the new department sooner than the reply does. */
export function expectNewDepartment(userId: string): void {
  founderId = userId;
}

/** Opens the QR codes for somebody who has just created their department. */
export function useFirstCodes(): void {
  const navigation = useNavigation();
  const { id, isOwner } = useUser();

  useEffect(() => {
    if (isOwner && id === founderId) navigation.navigate('QrCodes');
    founderId = null;
  }, [navigation, id, isOwner]);
}
