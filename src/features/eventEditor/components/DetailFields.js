import { useContext } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '../../../lib/limits';
import { PosterField } from '../../posters/components/PosterField';
import { EditorStoreContext, useEditorActions, useEditorState } from '../editorStore';

function EventTextField({ name, ...props }) {
  const [value, error] = useEditorState(({ fields, errors }) => [fields[name], errors[name]]);
  const { typeText } = useEditorActions();
  return (
    <TextField
      value={value}
      error={error}
      onChangeText={(text) => typeText({ [name]: text }, name)}
      {...props}
    />
  );
}

export function TitleField() {
  return (
    <EventTextField
      name="title"
      label="Title"
      characterLimit={MAX_NAME_LENGTH}
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}

export function DescriptionField() {
  return (
    <EventTextField
      multiline
      name="description"
      label="Description"
      placeholder="Cost, what to bring, links"
      characterLimit={MAX_DESCRIPTION_LENGTH}
    />
  );
}

function selectPosterProps({ calendarId, fields: { posterUrl, posterDescription }, errors }) {
  return {
    calendarId,
    posterUrl,
    posterDescription,
    error: errors.posterUrl,
    descriptionError: errors.posterDescription,
  };
}

export function EventPosterField() {
  const store = useContext(EditorStoreContext);
  const posterProps = useEditorState(selectPosterProps);
  const { changeFields, typeText } = useEditorActions();

  function changePoster(changes) {
    if ('posterUrl' in changes) changeFields(changes, 'posterUrl');
    else typeText(changes, 'posterDescription');
  }

  return (
    <PosterField
      {...posterProps}
      onChange={changePoster}
      onUploadingChange={(isUploading) => store.setState({ isUploading })}
    />
  );
}

/** With `isSingleDate` it is read-only, and still shows whether a new address will be public. */
export function VisibilityField({ isSingleDate }) {
  const isMembersOnly = useEditorState(({ fields }) => fields.visibility === 'members');
  const { changeFields } = useEditorActions();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title="Members only"
          subtitle="Hide it from guests and followers"
          isDisabled={isSingleDate}
          isOn={isMembersOnly}
          onChange={(isOn) => changeFields({ visibility: isOn ? 'members' : 'public' })}
        />
      </RowGroup>
      {isSingleDate && (
        <Text variant="caption" color="text-muted" className="px-1">
          This can’t be changed for just one date.
        </Text>
      )}
    </>
  );
}
