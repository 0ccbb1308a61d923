import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `hasPreviousStep`, every back button and gesture calls `showPreviousStep` instead. */
export function useStepBack(hasPreviousStep: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) showPreviousStep();
    else navigation.dispatch(action);
  });
}
