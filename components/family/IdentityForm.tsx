import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionCard';
import { Picture } from '@/components/ui/Picture';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';
import { AVATARS, MAX_NICKNAME_LENGTH, type ProfileIdentity } from '@/domain/profileIndex';

type IdentityFormProps = {
  identity: ProfileIdentity;
  onChange: (identity: ProfileIdentity) => void;
};

export function IdentityForm({ identity, onChange }: IdentityFormProps) {
  return (
    <>
      <Grid columnCount={4} gap={spacing.sm}>
        {AVATARS.map((avatar) => (
          <OptionTile
            key={avatar}
            label={avatar}
            isSelected={avatar === identity.avatar}
            onPress={() => onChange({ ...identity, avatar })}
          >
            <Picture name={`avatar${avatar}`} size={50} />
          </OptionTile>
        ))}
      </Grid>
      <TextField
        label="Nickname (optional)"
        placeholder={identity.avatar}
        value={identity.nickname}
        onChangeText={(nickname) => onChange({ ...identity, nickname })}
        maxLength={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
