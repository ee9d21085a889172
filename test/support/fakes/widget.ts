import type { WidgetFace } from '@/types/widget';

export function fakeWidget() {
  const fake = {
    faces: [] as WidgetFace[],
    show: async (faces: WidgetFace[]) => void (fake.faces = faces),
  };
  return fake;
}
