// UNBUILT
import type { Files } from '@/services/ports/files';

export const browserFiles: Files = {};
