import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<'shared' | 'copied'> {
  // Android's share sheet has no field for an address.
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  return 'shared';
}
