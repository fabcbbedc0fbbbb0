use crate::reports::CleaningFixture;

#[tokio::test]
async fn owner_reads_the_last_notes_trimmed() {
    let fixture = CleaningFixture::create().await;
    fixture.send_notes("Faltou").await.expect_success();

    fixture.send_notes(" Faltou água ").await.expect_success();

    assert_eq!(fixture.get_owner_detail().await["notes"], "Faltou água");
}

#[tokio::test]
async fn notes_can_be_cleared() {
    let fixture = CleaningFixture::create().await;
    fixture.send_notes("Faltou água").await.expect_success();

    fixture.send_notes("").await.expect_success();

    assert_eq!(fixture.get_owner_detail().await["notes"], "");
}

#[tokio::test]
async fn notes_do_not_start_the_cleaning() {
    let fixture = CleaningFixture::create().await;

    fixture.send_notes("Chego às 13h").await.expect_success();

    assert_eq!(fixture.get_owner_detail().await["status"], "scheduled");
}

#[tokio::test]
async fn notes_are_limited_to_4000_characters() {
    let fixture = CleaningFixture::create().await;

    let at_limit = fixture.send_notes(&"ã".repeat(4000)).await;
    let past_limit = fixture.send_notes(&"ã".repeat(4001)).await;

    at_limit.expect_success();
    past_limit.assert_error(422, "validation_failed");
}

#[tokio::test]
async fn notes_with_a_nul_character_fail_permanently() {
    let fixture = CleaningFixture::create().await;

    let response = fixture.send_notes("a\0b").await;

    response.assert_error(422, "validation_failed");
}

/// The fixture's cleaner is the second of the two.
async fn create_notes_of_two_cleaners() -> CleaningFixture {
    let mut fixture = CleaningFixture::create().await;
    fixture.send_notes("Faltou água").await.expect_success();
    fixture.tenant.cleaner = fixture.reassign_cleaning().await;
    fixture.send_notes("A água voltou").await.expect_success();
    fixture
}

#[tokio::test]
async fn owner_reads_the_notes_of_both_cleaners_after_a_reassignment() {
    let fixture = create_notes_of_two_cleaners().await;

    let detail = fixture.get_owner_detail().await;

    let mut paragraphs: Vec<_> = detail["notes"].as_str().unwrap().split("\n\n").collect();
    paragraphs.sort();
    assert_eq!(
        paragraphs,
        ["Ana Souza: A água voltou", "Ana Souza: Faltou água"]
    );
}

#[tokio::test]
async fn cleaner_reads_only_her_own_notes() {
    let fixture = create_notes_of_two_cleaners().await;

    let detail = fixture.get_cleaner_detail().await;

    assert_eq!(detail["notes"], "A água voltou");
}
