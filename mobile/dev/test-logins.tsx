import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/layout';
import { Text } from '@/components/text';
import { useSignIn } from '@/hooks/use-auth';
import { showErrorToast } from '@/store/toast';

const ROLES = ['Principal', 'Teacher', 'Parent'];

export function TestLogins(): ReactNode {
  const signIn = useSignIn();
  function signInAs(role: string): void {
    signIn.mutate({ email: `${role.toLowerCase()}@example.com`, password: 'dassie-demo' }, { onError: showErrorToast });
  }
  return (
    <>
      <Text variant="tag" color="textSecondary" isCentered>
        Demo school
      </Text>
      <Columns>
        {ROLES.map((role) => (
          <Button key={role} variant="tonal" label={role} onPress={() => signInAs(role)} />
        ))}
      </Columns>
    </>
  );
}
