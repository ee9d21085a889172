export const SAVE_FAILED =
  'That could not be saved. Check that your phone has free space, then try again.';

export const NOT_A_DIAGNOSIS =
  'Tumwell shows what tends to go together in your diary. It does not diagnose.';
