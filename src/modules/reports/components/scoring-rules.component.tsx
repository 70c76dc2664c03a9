import type { ReactElement } from 'react';

import {
  AppText,
  CardNotes,
  ListCard,
  ListRow,
} from '../../../shared/components';
import { EVENT_PRESENTATION } from '../../feedback/constants/event.constant';
import { usePreferences } from '../../preferences/hooks/use-preferences.hook';
import { useUnitFormatter } from '../../preferences/hooks/use-unit-formatter.hook';
import { EVENT_PENALTIES, EVENT_TYPES } from '../../scoring';
import {
  describeEventRules,
  listScoringNotes,
} from '../utils/scoring-rules.util';

export function ScoringRules(): ReactElement {
  const formatter = useUnitFormatter();
  const rules = describeEventRules(usePreferences(), formatter);
  return (
    <ListCard>
      <CardNotes notes={['Every trip starts at 100 and loses points for:']} />
      {EVENT_TYPES.map(type => {
        const { label, icon, tone } = EVENT_PRESENTATION[type];
        return (
          <ListRow
            key={type}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={rules[type]}
            trailing={
              <AppText variant="title">−{EVENT_PENALTIES[type]}</AppText>
            }
          />
        );
      })}
      <CardNotes notes={listScoringNotes(formatter)} />
    </ListCard>
  );
}
