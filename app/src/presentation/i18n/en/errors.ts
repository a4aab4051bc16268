/** By `FailureReason`. A reason without an entry shows `unexpected`. */
export const errors = {
  account_locked_one:
    'This account is locked after too many failed attempts. Try again in a minute, at {{time}}.',
  account_locked_other:
    'This account is locked after too many failed attempts. Try again in {{count, number}} minutes, at {{time}}.',
  already_claimed: 'This drive is already set up. Go back and sign in instead.',
  captcha_incorrect: 'That code didn’t match the picture. Try the new one.',
  cast_rejected:
    'The TV didn’t accept the photo. If it asks for permission, allow it with the remote, then choose the TV again.',
  cast_target_unreachable:
    'The TV isn’t answering. Check that it’s switched on, then choose it again.',
  credentials_invalid: 'Wrong username or password. Check them, then type the new code.',
  depth_limit_exceeded: 'Folders can be nested at most 64 levels deep.',
  disk_full: 'Not enough space',
  file_corrupted: 'This file is damaged on the drive.',
  forbidden: 'You aren’t allowed to do that.',
  hash_mismatch: 'The file changed or was damaged on its way to the drive. Try again.',
  internal_error: 'The drive ran into a problem. Try again.',
  not_found: 'This is no longer available.',
  quota_exceeded: 'Not enough space',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  rendering_interrupted: 'The drive couldn’t finish the preview. Try again.',
  selection_empty: 'The selected folders have no files in them.',
  unauthenticated: 'Please sign in again.',
  unexpected: 'Something went wrong. Try again.',
  unreachable: 'Can’t reach your drive. Check that it’s switched on and connected.',
  username_taken: 'Someone on this drive already has that username.',
};
