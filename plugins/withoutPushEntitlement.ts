import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPushEntitlement;
