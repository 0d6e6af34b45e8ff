import { isIPv6, SocketAddress } from 'node:net';

const IPV4_INSIDE_IPV6 = /^::ffff:([\d.]+)$/;
/** Some proxies forward the caller's port too, which changes with every connection. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

/** What limits count by: an IPv4 address, or an IPv6 /64, since one subscriber owns all of that. */
export function callerAddress({ ip }: { ip: string }): string {
  const bare = ip.replace(WITH_PORT, '$1$2');
  if (!isIPv6(bare)) return bare;
  const { address } = new SocketAddress({ address: bare, family: 'ipv6' });
  const ipv4 = IPV4_INSIDE_IPV6.exec(address)?.[1];
  if (ipv4) return ipv4;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return `${[...head, ...zeros, ...tail].slice(0, 4).join(':')}::/64`;
}
