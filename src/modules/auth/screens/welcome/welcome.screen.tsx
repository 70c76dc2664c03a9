import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
} from '../../../../shared/components';
import { AuthHeading } from '../../components/auth-heading.component';
import { AuthLogo } from '../../components/auth-logo.component';
import { PromptLink } from '../../components/prompt-link.component';
import { styles } from '../auth-screen.style';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      contentStyle={styles.centeredContent}
      footer={
        <>
          <Button
            label="Get started"
            trailingIcon="arrow-forward"
            onPress={() => navigation.navigate('SignUp')}
          />
          <PromptLink
            prompt="Have an account?"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <AuthHeading
        image={<AuthLogo size={112} />}
        title="Welcome to Clearmile"
        message="Your phone is your dashcam."
      />
      <ListCard>
        <ListRow
          icon="videocam-outline"
          title="Record every trip"
          subtitle="Video, route and speed, even offline"
        />
        <ListRow
          icon="ribbon-outline"
          title="See how you drive"
          subtitle="A fair score, with the clip behind each event"
        />
        <ListRow
          icon="radio-outline"
          title="Share the road live"
          subtitle="Only with people you invite"
        />
      </ListCard>
    </Screen>
  );
}
