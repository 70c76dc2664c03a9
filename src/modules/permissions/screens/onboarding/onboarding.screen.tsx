import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Screen } from '../../../../shared/components';
import { useUpdatePreferences } from '../../../preferences/hooks/use-preferences.hook';
import { PermissionList } from '../../components/permission-list.component';

export function OnboardingScreen(): ReactElement {
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label="Continue"
          onPress={() => updatePreferences({ hasSeenPermissions: true })}
        />
      }
    >
      <AppText role="heading" variant="display">
        Before your first trip
      </AppText>
      <AppText variant="bodySmall">
        Clearmile uses these only while you record.
      </AppText>
      <PermissionList />
      <AppText variant="caption" align="center">
        Only here to watch someone live? You can continue without allowing
        anything.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 32 } });
