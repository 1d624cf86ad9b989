import type { AddressInfo } from 'node:net';
import type { networkInterfaces } from 'node:os';
import { isLoopbackHost, type ReportedAddress } from '@voice-coding/protocol';

export type NetworkInterfaces = ReturnType<typeof networkInterfaces>;

/** Bridges of containers and virtual machines, and Apple's peer-to-peer links. */
const UNREACHABLE_INTERFACE =
  /^(docker|br-|veth(?!ernet)|virbr|vmnet|vboxnet|cni|podman|lx[cd]br|incusbr|flannel|bridge\d{3}|awdl|llw|vmware|virtualbox|vethernet \((wsl|default switch|nat))/i;
const LINK_LOCAL_ADDRESS = /^(169\.254\.|fe80:)/i;
/** 100.64.0.0/10 and fd7a:115c:a1e0::/48. */
const TAILSCALE_ADDRESS = /^(100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.|fd7a:115c:a1e0:)/i;
const KIND_ORDER: ReportedAddress['kind'][] = ['lan', 'tailscale', 'vpn', 'loopback'];

function classifyAddress(host: string, name: string): Pick<ReportedAddress, 'kind' | 'label'> {
  if (isLoopbackHost(host)) return { kind: 'loopback', label: 'This computer' };
  if (/^(wl|wi-?fi)/i.test(name)) return { kind: 'lan', label: 'Wi-Fi' };
  if (TAILSCALE_ADDRESS.test(host)) return { kind: 'tailscale', label: 'Tailscale' };
  if (/^(wg|u?tun|tap|zt|ppp)/i.test(name)) return { kind: 'vpn', label: 'Private network' };
  return { kind: 'lan', label: 'Local network' };
}

/** Lists the addresses at which another device can reach a listener that is bound to `bound`. */
export function listReachableAddresses(
  interfaces: NetworkInterfaces,
  bound: Pick<AddressInfo, 'address' | 'port'>,
): ReportedAddress[] {
  const describeAddress = (host: string, interfaceName = ''): ReportedAddress => ({
    ...classifyAddress(host, interfaceName),
    host,
    port: bound.port,
  });
  const entries = Object.entries(interfaces);

  if (bound.address !== '::' && bound.address !== '0.0.0.0') {
    const entry = entries.find(([, infos]) =>
      infos?.some(({ address }) => address === bound.address),
    );
    return [describeAddress(bound.address, entry?.[0])];
  }

  const addresses = entries.flatMap(([name, infos = []]) => {
    if (UNREACHABLE_INTERFACE.test(name)) return [];
    const routable = infos.filter(
      (info) => !info.internal && !LINK_LOCAL_ADDRESS.test(info.address),
    );
    const ipv4 = routable.filter(({ family }) => family === 'IPv4');
    // An interface can have many temporary IPv6 addresses, and they are hard to type.
    const selected = ipv4.length === 0 && bound.address === '::' ? routable.slice(0, 1) : ipv4;
    return selected.map(({ address }) => describeAddress(address, name));
  });
  if (addresses.length === 0) return [describeAddress('127.0.0.1')];
  return addresses.sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
}
