import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import ListPage from "#components/ListPage";
import ScreenFrame from "#components/ScreenFrame";
import ProfileModal from "./profiles/ProfileModal";
import ProfileRow from "./profiles/ProfileRow";
import StartingPoints from "./profiles/StartingPoints";
import { useDevProfiles } from "./profiles/useDevProfiles";

export default function DevProfilesScreen() {
  const { profiles, chosen } = useDevProfiles();
  const [form, setForm] = useState(null);
  const emptyState = (
    <EmptyState
      of="devProfiles"
      icon="time"
      tone="teal"
      title="No profiles yet"
      message="A profile holds your time factors for one film and developer, from N−2 to N+2."
    />
  );

  return (
    <ScreenFrame title="Development Profiles">
      <ListPage
        header={!profiles.length && emptyState}
        items={profiles}
        renderRow={(profile) => <ProfileRow profile={profile} chosen={profile === chosen} onEdit={setForm} />}
        footer={<StartingPoints profiles={profiles} />}
      />
      <ActionBar>
        <Button icon="add" title="New profile" className="grow" onPress={() => setForm({})} />
      </ActionBar>
      {form && <ProfileModal {...form} onClose={() => setForm(null)} />}
    </ScreenFrame>
  );
}
