import {
  describeAuthGatewayContract,
  expectFailure,
} from '@/features/account/application/authGateway.contract';
import { createHttpGateway } from '@/features/account/infrastructure/httpGateway';

import { diarist, guess } from './testing/client';
import { onEachDatabase } from './testing/harness';

onEachDatabase((createSite) => {
  describeAuthGatewayContract(async () =>
    createHttpGateway((await (await createSite()).start()).url),
  );

  it('names the failures that only a real server has', async () => {
    const server = await (await createSite()).start({ LIMIT_LOGINS_PER_ADDRESS: '1' });
    const gateway = createHttpGateway(server.url);
    await expectFailure(gateway.signUp({ ...diarist, password: 'password' }), 'commonPassword');
    await gateway.signUp(diarist);
    await expectFailure(gateway.logIn(guess), 'refused');
    await expectFailure(gateway.logIn(diarist), 'throttled');
    await server.stop();
    await expectFailure(gateway.logIn(diarist), 'unreachable');
  });
});
