import departments from '../content/departments.json';
import tutorials from '../content/tutorials.json';
import type { Department, Slide } from './shapes';

// The server's defaults. The app carries them too, for a first launch with no connection.

export const defaultDepartments: Department[] = departments;
export const defaultSlides: Slide[] = tutorials;
