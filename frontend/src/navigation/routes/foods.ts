import { FoodDetailScreen } from '@/screens/foodDetail/FoodDetailScreen';

export const foodRoutes = {
  FoodDetail: FoodDetailScreen,
};
