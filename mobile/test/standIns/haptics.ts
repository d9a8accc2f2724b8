import { phone } from '../phone';

export const { ImpactFeedbackStyle, NotificationFeedbackType } = jest.requireActual('expo-haptics');

export const impactAsync = async (style = 'medium') => void phone.haptics.push(style);
export const notificationAsync = async (type = 'success') => void phone.haptics.push(type);
export const selectionAsync = async () => void phone.haptics.push('selection');
