import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../../core/adapters.context';
import {
  AppText,
  ListCard,
  ListRow,
  Logo,
  Screen,
  Section,
} from '../../../../shared/components';
import { SPACING } from '../../../../shared/theme';

export function AboutScreen(): ReactElement {
  const { config } = useAdapters();
  return (
    <Screen title="About" hasBackButton>
      <View style={styles.identity}>
        <Logo size={72} />
        <View>
          <AppText variant="heading" align="center">
            Clearmile
          </AppText>
          <AppText
            selectable
            variant="bodySmall"
            align="center"
          >{`Version ${config.appVersion}`}</AppText>
        </View>
      </View>
      <Section title="Good to know">
        <ListCard>
          <ListRow
            icon="phone-portrait-outline"
            title="Keep Clearmile on screen"
            subtitle="Your phone pauses video when you switch apps. The route and score carry on."
          />
          <ListRow
            icon="film-outline"
            title="Video is saved in clips"
            subtitle="Each lasts a minute, with a brief gap before the next."
          />
          <ListRow
            icon="speedometer-outline"
            title="Road signs come first"
            subtitle="Clearmile doesn't know speed limits. Mount your phone before you set off."
          />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon="cloud-outline"
            title="Trips sync to your account"
            subtitle="Video leaves this phone only when you back it up, share it or go live."
          />
          <ListRow
            icon="people-outline"
            title="Viewers never see your trips"
            subtitle="They see your video, speed and position only while you are live."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
});
