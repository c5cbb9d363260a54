import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getLinkAction} from '../config/deepLinks';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {linkOpened, selectPendingLinkTarget} from '../redux/features/linkSlice';
import type {RootStackParamList} from '../routes/routeParams';
import {PaymentAuthenticationModal} from '../screens/wallet/PaymentAuthenticationModal';
import {mainRoutes} from './routeTable';
import {StackNavigator} from './StackNavigator';

export function MainNavigator() {
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const pendingTarget = useAppSelector(selectPendingLinkTarget);

  useEffect(() => {
    if (isReady && pendingTarget) {
      navigationRef.dispatch(getLinkAction(pendingTarget));
      dispatch(linkOpened());
    }
  }, [dispatch, isReady, navigationRef, pendingTarget]);

  return (
    <>
      <StackNavigator
        ref={navigationRef}
        routes={mainRoutes}
        onReady={() => setIsReady(true)}
      />
      <PaymentAuthenticationModal />
    </>
  );
}
