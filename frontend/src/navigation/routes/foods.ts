import { DishDetailScreen } from '@/screens/foodDetail/DishDetailScreen';
import { FoodDetailScreen } from '@/screens/foodDetail/FoodDetailScreen';
import { FoodCategoryScreen } from '@/screens/foods/FoodCategoryScreen';

export const foodRoutes = {
  FoodCategory: FoodCategoryScreen,
  FoodDetail: FoodDetailScreen,
  DishDetail: DishDetailScreen,
};
