import type { Dependencies } from '@/ports/dependencies';

import { createRequiredContext } from './create-required-context';

export const [DependenciesContext, useDependencies] = createRequiredContext<Dependencies>('Dependencies');
