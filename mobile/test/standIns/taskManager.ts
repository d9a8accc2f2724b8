import { phone } from '../phone';

export const defineTask = (name, body) => void phone.taskBodies.set(name, body);
export const isTaskRegisteredAsync = async (name) => phone.backgroundTasks.has(name);
