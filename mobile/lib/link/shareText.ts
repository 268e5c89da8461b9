import { formatAvailabilityPost, formatMenuPost, type PostInput } from '@chanjang/core';

export const SHARE_FORMATS = ['link', 'post', 'availability'] as const;
export type ShareFormat = (typeof SHARE_FORMATS)[number];

export function formatShareText(format: ShareFormat, input: PostInput): string {
  switch (format) {
    case 'link':
      return input.url;
    case 'post':
      return formatMenuPost(input);
    case 'availability':
      return formatAvailabilityPost(input);
  }
}
