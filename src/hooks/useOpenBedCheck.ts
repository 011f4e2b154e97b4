import {useAppNavigation} from './useAppNavigation';
import {useServices} from './useServices';

export function useOpenBedCheck(): () => void {
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  return () => {
    haptics.trigger('impact');
    navigation.navigate('BedCheck');
  };
}
