import type {PermissionKind} from '../../../src/domain/types';
import type {Permissions} from '../../../src/services/types';
import type {PromptAnswer} from '../../../test/fakes/createFakePermissions';
import type {FakePhone} from '../../../test/fakes/createFakePhone';

export type SystemScreen = 'home' | 'social' | 'settings';

export interface PermissionPrompt {
  kind: PermissionKind;
  answer(answer: PromptAnswer): void;
}

/** The operating system's own interface: its screens and its permission prompt. */
export interface SystemShell {
  /** The fake permissions, with the prompt and the settings screen shown to the user. */
  permissions: Permissions;
  /** The screen that shows while the app is not in the foreground. */
  getScreen(): SystemScreen;
  /** Sends the app to the background. */
  showScreen(screen: SystemScreen): void;
  getPrompt(): PermissionPrompt | null;
}

export function createSystemShell(
  phone: FakePhone,
  onChange: () => void,
): SystemShell {
  let screen: SystemScreen = 'home';
  let prompt: PermissionPrompt | null = null;

  function showScreen(nextScreen: SystemScreen): void {
    screen = nextScreen;
    phone.lifecycle.setForeground(false);
    onChange();
  }

  async function showPrompt(kind: PermissionKind): Promise<void> {
    const answer = await new Promise<PromptAnswer>(resolve => {
      prompt = {kind, answer: resolve};
      onChange();
    });
    prompt = null;
    phone.permissions.setStatus(kind, answer);
    onChange();
  }

  return {
    permissions: {
      getStatus: phone.permissions.getStatus,
      async request(kind) {
        const status = phone.permissions.getStatusSync(kind);
        if (status === 'undetermined') {
          await showPrompt(kind);
        } else if (status === 'denied') {
          showScreen('settings');
        }
      },
      openSettings: async () => showScreen('settings'),
    },
    getScreen: () => screen,
    showScreen,
    getPrompt: () => prompt,
  };
}
