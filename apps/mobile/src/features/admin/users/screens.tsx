import { useQuery } from '@tanstack/react-query';
import { Avatar } from '@/components/avatar';
import { useTranslation } from '@/lib/i18n';
import { useActiveService } from '@/lib/session';
import { sitesQuery, usersQuery } from '../queries';
import { ListScreen } from '../records/list-screen';
import { LoadedScreen, RecordScreen } from '../records/loaded-screen';
import { UserEditor } from './user-editor';

export function UsersScreen() {
  const { t } = useTranslation();
  const { data: sites = [] } = useQuery(sitesQuery);
  const namesOf = (siteIds: string[]) => sites.flatMap(({ id, name }) => (siteIds.includes(id) ? name : []));
  return (
    <ListScreen
      section="users"
      query={useQuery(usersQuery)}
      toRow={({ id, name, role, siteIds }) => ({
        id,
        leading: <Avatar name={name} size={40} />,
        title: name,
        subtitle: [t(`terms.role.${role}`), role === 'manager' ? t('admin.users.allSites') : namesOf(siteIds)]
          .flat()
          .join(' · '),
        warning: role !== 'manager' && siteIds.length === 0 && t('admin.users.noSite'),
      })}
    />
  );
}

export function UserScreen() {
  const title = useTranslation().t('admin.users.title');
  const users = useQuery(usersQuery);
  const siteId = useActiveService()?.siteId;
  return (
    <LoadedScreen title={title} query={useQuery(sitesQuery)}>
      {(sites) => (
        <RecordScreen title={title} query={users}>
          {(user) => <UserEditor user={user} siteId={siteId} sites={sites} />}
        </RecordScreen>
      )}
    </LoadedScreen>
  );
}
