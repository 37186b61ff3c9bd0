import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useStoreSelection } from '../context/useStore';
import type { PermissionName } from '../services/permissionService';
import { Banner, type BannerAction } from './base/Banner';

/** Says what is lost without a permission, and offers the way to grant it. */
export function PermissionBanner({ name }: { name: PermissionName }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const status = useStoreSelection(permissions, (state) => state[name]);
  const request: BannerAction = {
    label: t('permissions.allow'),
    onPress: () => void permissions.requestPermission(name),
  };
  const openSettings: BannerAction = {
    label: t('permissions.openSettings'),
    onPress: () =>
      void (status === 'services off'
        ? permissions.openLocationSettings()
        : permissions.openSystemSettings()),
  };

  switch (status) {
    case 'granted':
      return null;
    case 'undetermined':
      return <Banner message={t(`permissions.${name}`)} action={request} />;
    case 'denied':
      return <Banner message={t(`permissions.${name}`)} action={openSettings} />;
    case 'no subscription':
      return <Banner message={t(`permissions.${status}`)} />;
    case 'approximate':
    case 'services off':
      return <Banner message={t(`permissions.${status}`)} action={openSettings} />;
  }
}
