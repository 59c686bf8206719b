import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { makeStyles, useTheme } from '@/theme';
import { ProfileSheet } from './profile-sheet';

export function ProfileCard() {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const styles = useStyles();
  const { user, organisation } = useProfile();
  const [editing, setEditing] = useState(false);
  const facts = [`${t(`terms.role.${user.role}`)} · ${organisation.name}`, user.email, user.phone];
  return (
    <>
      <Card divided>
        <View style={styles.person}>
          {!cramped && <Avatar name={user.name} size={60} />}
          <View style={styles.words}>
            <Text variant="heading">{user.name}</Text>
            {facts.filter(Boolean).map((fact) => (
              <Text key={fact} variant="caption" colour="muted">
                {fact}
              </Text>
            ))}
          </View>
        </View>
        <ListRow icon="person-outline" title={t('settings.editProfile')} onPress={() => setEditing(true)} />
        <ListRow icon="help-buoy-outline" title={t('help.title')} onPress={() => router.push('/help')} />
      </Card>
      {editing && <ProfileSheet onClose={() => setEditing(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
}));
