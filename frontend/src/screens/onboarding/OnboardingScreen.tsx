import { useFocusEffect } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useCallback, useState } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { SCREEN_EDGE, space, themedStyles } from '@/theme';

import { ConditionsStep } from './ConditionsStep';
import { HealthStep } from './HealthStep';
import { RemindersStep } from './RemindersStep';
import type { StepProps } from './StepPage';
import { WaterGoalStep } from './WaterGoalStep';
import { WelcomeStep } from './WelcomeStep';

const QUESTIONS: ComponentType<StepProps>[] = [
  ConditionsStep,
  HealthStep,
  RemindersStep,
  WaterGoalStep,
];

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const [step, setStep] = useState(0);
  const Step = QUESTIONS[step - 1] ?? WelcomeStep;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 0) return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(step - 1);
        return true;
      });
      return () => back.remove();
    }, [step])
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <Row style={styles.progress}>
          {step > 0 && (
            <>
              <IconButton icon="chevron-back" label="Back" onPress={() => setStep(step - 1)} />
              <Column grow>
                <Meter share={step / QUESTIONS.length} />
              </Column>
              <Text variant="caption" color="secondary">
                {step} of {QUESTIONS.length}
              </Text>
            </>
          )}
        </Row>
        <Step onNext={() => setStep(step + 1)} />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  progress: { minHeight: 56, paddingLeft: space.xs, paddingRight: SCREEN_EDGE },
}));
